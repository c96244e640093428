import { Controller, Get, HttpCode, Ip, Patch, Post } from '@nestjs/common';
import { changePasswordSchema, profileSchema, type Profile } from '@ovens/domain';
import { From, ValidBody, Who, WhoseSession, type Sender, type SignedIn } from '../common/caller';
import { ProfileService, type PasswordChange, type ProfileChanges } from './profile.service';

@Controller('me')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  get(@Who() profile: Profile) {
    return profile;
  }

  @Patch()
  edit(@From() sender: Sender, @ValidBody(profileSchema) changes: ProfileChanges) {
    return this.profiles.edit(sender, changes);
  }

  @Post('password')
  @HttpCode(200)
  changePassword(
    @From() sender: Sender,
    @WhoseSession() signedIn: SignedIn,
    @ValidBody(changePasswordSchema) change: PasswordChange,
    @Ip() address: string
  ) {
    return this.profiles.changePassword(sender, signedIn, change, address);
  }
}
